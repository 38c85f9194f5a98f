version: v2
clean: true
plugins:
  - local: protoc-gen-ts_proto
    out: src/controller/generated
    opt:
      - oneof=unions-value
      - removeEnumPrefix=true
      - unrecognizedEnum=false
      - outputJsonMethods=false
      - outputPartialMethods=false
      - exportCommonSymbols=false

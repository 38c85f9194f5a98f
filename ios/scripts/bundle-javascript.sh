#!/bin/bash
# Xcode's bundling phase. It runs after .xcode.env.local is sourced, so that file cannot
# override ENTRY_FILE.
set -e

# react-native-config writes the values that it compiles into the app to this header.
read_config_value() {
  sed -n "s/^#define $1  *//p" "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"
}

if [[ "$CONFIGURATION" == Debug ]]; then
  entry_module=$(read_config_value DEBUG_ENTRY_MODULE)
  export ENTRY_FILE="${entry_module:-index}.js"
else
  export ENTRY_FILE=index.js
  backend_url=$(read_config_value BACKEND_URL)
  https_origin_pattern='^https://[A-Za-z0-9.-]+(:[0-9]+)?/?$'
  if [[ ! "$backend_url" =~ $https_origin_pattern ]]; then
    echo "error: BACKEND_URL must be an https origin in a release build; it is '$backend_url'" >&2
    exit 1
  fi
fi

react_native_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# The source map upload fails without credentials.
if [[ -f "$SRCROOT/sentry.properties" ]]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$react_native_script"
else
  /bin/bash "$react_native_script"
fi

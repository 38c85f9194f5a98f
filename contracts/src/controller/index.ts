export * from './accessGrant';
export * from './constants';
export * from './decodeMessage';
export * from './framing';
export * from './generated/controller';
export * from './requestSignature';
export * from './uploadChunk';

import {TextDecoder} from '@exodus/bytes/encoding.js';

// Hermes has no TextDecoder, and jschardet needs one with legacy encodings.
global.TextDecoder = TextDecoder;

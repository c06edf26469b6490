/** The only module that imports zod, so that one file decides what the phone's bundle holds. */
export * as z from 'zod/mini';

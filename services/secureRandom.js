import { getRandomValues } from 'expo-crypto';

// pdf-lib takes its keys from Web Crypto, which Hermes lacks.
globalThis.crypto ??= { getRandomValues };

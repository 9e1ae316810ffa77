export const engine = {
  stopped: 'Working on this page took too long or ran out of memory. Nothing was changed.',
  cannotStart:
    'Sheaf cannot work on pictures here. Update the system, and on Android also Android System WebView.',
  noWebAssembly:
    'This needs WebAssembly, which is switched off. On an iPhone, exclude Sheaf from Lockdown Mode.',
};

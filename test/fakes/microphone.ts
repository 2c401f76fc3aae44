export function createFakeMicrophone() {
  const microphone = {
    access: 'granted' as 'granted' | 'denied' | 'unavailable',
    levelDbfs: -60,
    openSessionCount: 0,
    openSettings: jest.fn(),
    async open() {
      if (microphone.access === 'unavailable') throw new Error('No audio input device');
      if (microphone.access === 'denied') return null;
      microphone.openSessionCount++;
      return {
        readLevel: () => microphone.levelDbfs,
        async close() {
          microphone.openSessionCount--;
        },
      };
    },
  };
  return microphone;
}

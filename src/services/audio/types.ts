export type SoundPlayer = object;
export type Microphone = object;

const PITCHES_HZ = [880, 660, 880, 660];
const NOTE_SECONDS = 0.25;

export const playChime = (): void => {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { type: 'triangle' });
  const volume = new GainNode(audio);
  PITCHES_HZ.forEach((pitch, index) => {
    const start = index * NOTE_SECONDS;
    tone.frequency.setValueAtTime(pitch, start);
    volume.gain.setValueAtTime(0.5, start).exponentialRampToValueAtTime(0.01, start + NOTE_SECONDS);
  });
  tone.connect(volume).connect(audio.destination);
  tone.onended = () => audio.close();
  tone.start();
  tone.stop(PITCHES_HZ.length * NOTE_SECONDS);
};

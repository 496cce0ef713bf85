// Generates what the simulated camera and microphone capture.
const SAMPLE_RATE = 8000;
const WAV_HEADER_LENGTH = 44;
const VIDEO_DURATION_MS = 2000;

function drawScene(canvas: HTMLCanvasElement, sunX: number): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  const shapes = {
    skyblue: 'M0 0H960V720H0Z',
    gold: `M${sunX} 70a60 60 0 1 0 1 0Z`,
    seagreen: 'M0 540H960V720H0Z',
    linen: 'M280 340H680V580H280Z',
    firebrick: 'M240 350L480 170L720 350Z',
    steelblue: 'M330 400h80v80h-80ZM550 400h80v80h-80ZM445 440h70v140h-70Z',
  };
  for (const [color, path] of Object.entries(shapes)) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
}

function createSceneCanvas(): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 720 });
  drawScene(canvas, 160);
  return canvas;
}

export async function createSamplePhoto(): Promise<File> {
  const response = await fetch(createSceneCanvas().toDataURL('image/jpeg'));
  return new File([await response.blob()], 'capture.jpg', { type: 'image/jpeg' });
}

export function createSampleVideo(): Promise<File> {
  const canvas = createSceneCanvas();
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const startTime = Date.now();
  const timer = setInterval(() => drawScene(canvas, 160 + (Date.now() - startTime) / 3), 40);
  recorder.start();
  setTimeout(() => recorder.stop(), VIDEO_DURATION_MS);
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      clearInterval(timer);
      resolve(new File([data], 'capture.webm', { type: 'video/webm' }));
    };
  });
}

/** Returns a quiet 440 Hz tone as 8-bit mono PCM. */
export function createSampleAudio(durationSeconds: number): File {
  const samples = Uint8Array.from(
    { length: Math.ceil(durationSeconds) * SAMPLE_RATE },
    (_, index) => 128 + 12 * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE),
  );
  const parts = [
    'RIFF',
    Uint32Array.of(WAV_HEADER_LENGTH - 8 + samples.length),
    'WAVEfmt ',
    Uint32Array.of(16),
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE),
    Uint16Array.of(1, 8),
    'data',
    Uint32Array.of(samples.length),
    samples,
  ];
  return new File(parts, 'recording.wav', { type: 'audio/wav' });
}

import { random } from 'es-toolkit/math';

import type { Camera } from '@/device/devices';

import { isOn, trayStore } from '../tray/store';
import { createCanvas } from './canvas';

const WIDTH = 768;
const HEIGHT = 1024;

/** A head and shoulders, in other colours each time. */
async function drawPortrait(): Promise<Uint8Array> {
  const context = createCanvas(WIDTH, HEIGHT);
  const hue = random(360);
  const skin = `hsl(26 42% ${random(42, 64)}%)`;

  function oval(colour: string, x: number, y: number, radiusX: number, radiusY: number) {
    context.fillStyle = colour;
    context.beginPath();
    context.ellipse(WIDTH / 2 + x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  }

  context.fillStyle = `hsl(${hue} 40% 80%)`;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  oval(`hsl(${hue + random(90, 270)} 45% 38%)`, 0, 1010, 340, 330);
  oval(skin, 0, 650, 70, 90);
  oval('#221a14', 0, 400, 175, random(170, 200));
  oval(skin, 0, 470, 155, 180);
  oval('#221a14', -58, 450, 14, 16);
  oval('#221a14', 58, 450, 14, 16);
  oval('#6e3128', 0, 565, 46, 12);

  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** As Android does when memory is short: the app starts again, and the photo waits for it. */
function endApp(): Promise<never> {
  trayStore.setState({ photoPending: true });
  return new Promise(() => window.location.assign('/'));
}

export const camera: Camera = {
  async pick(source) {
    if (isOn(source === 'camera' ? 'denyCamera' : 'denyGallery')) return { status: 'denied' };
    if (isOn('cameraEndsApp')) return endApp();
    return { status: 'picked', value: await drawPortrait() };
  },
  async recover() {
    const { photoPending } = trayStore.getState();
    trayStore.setState({ photoPending: false });
    return photoPending ? drawPortrait() : null;
  },
};

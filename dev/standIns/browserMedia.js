import { AppError } from "@threadmark/domain";
import { drawCameraScene } from "./drawCameraScene.js";

const FRAME_INTERVAL_MS = 100;

async function saveCanvas(canvas, quality = 0.9) {
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
  return { uri: URL.createObjectURL(blob), width_px: canvas.width, height_px: canvas.height };
}

function drawOnCanvas(source, width, height) {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  canvas.getContext("2d").drawImage(source, 0, 0, width, height);
  return canvas;
}

export function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement("video");
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new AppError("video_unreadable", `Cannot decode "${uri}"`));
    video.src = uri;
  });
}

export async function createPhoto() {
  return (await saveCanvas(drawCameraScene())).uri;
}

export async function recordVideo(stopped) {
  const canvas = drawCameraScene();
  const recorder = new MediaRecorder(canvas.captureStream());
  const recording = new Promise((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  const timer = setInterval(
    () => drawCameraScene(canvas, 40 * Math.sin(Date.now() / 500)),
    FRAME_INTERVAL_MS,
  );
  recorder.start();
  await stopped;
  clearInterval(timer);
  recorder.stop();
  return URL.createObjectURL(await recording);
}

export async function resizeImage(uri, { maxSide, quality }) {
  const image = await createImageBitmap(await (await fetch(uri)).blob()).catch((error) => {
    throw new AppError("image_unreadable", `Cannot decode "${uri}": ${error.message}`);
  });
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) => Math.round(side * scale));
  return saveCanvas(drawOnCanvas(image, width, height), quality);
}

export async function createPoster(uri) {
  const video = await loadVideo(uri);
  // Chromium draws black until the video has been played or sought.
  await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: 0.1 }));
  return saveCanvas(drawOnCanvas(video, video.videoWidth, video.videoHeight));
}

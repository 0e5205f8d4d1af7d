// Fills the news form's poster field with a frame of the chosen video, so the server needs no video decoder.

const videoInput = document.querySelector('input[name="video"]');
const posterInput = document.querySelector('input[name="poster"]');
const FRAME_FILE_NAME = 'video-frame.jpg';
// The first frame is often black.
const FRAME_TIME_SECONDS = 1;

function waitForEvent(video, type) {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.addEventListener('error', () => reject(video.error), { once: true });
  });
}

async function captureFrame(videoFile) {
  const video = document.createElement('video');
  video.preload = 'auto';
  video.src = URL.createObjectURL(videoFile);
  try {
    await waitForEvent(video, 'loadeddata');
    video.currentTime = Math.min(FRAME_TIME_SECONDS, video.duration / 2);
    await waitForEvent(video, 'seeked');
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d').drawImage(video, 0, 0);
    return new File([await canvas.convertToBlob({ type: 'image/jpeg' })], FRAME_FILE_NAME);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

videoInput.addEventListener('change', async () => {
  if (posterInput.files[0]?.name === FRAME_FILE_NAME) {
    posterInput.value = '';
  }
  const [videoFile] = videoInput.files;
  // Where this browser cannot decode the video, the server draws a default poster.
  const frame = videoFile && (await captureFrame(videoFile).catch(() => null));
  if (frame && videoInput.files[0] === videoFile && posterInput.files.length === 0) {
    const transfer = new DataTransfer();
    transfer.items.add(frame);
    posterInput.files = transfer.files;
  }
});

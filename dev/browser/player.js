import {getFileUrl} from './files.js';

const POSITION_INTERVAL_MS = 60;

export const createBrowserPlayer = () => {
  const audio = document.body.appendChild(new Audio());
  let positionTimer;

  const stop = async () => {
    clearInterval(positionTimer);
    audio.removeAttribute('src');
    audio.load();
  };

  const seek = async positionMs => {
    audio.currentTime = positionMs / 1000;
  };

  const play = async (uri, {startMs, onPosition, onEnd}) => {
    await stop();
    audio.src = getFileUrl(uri);
    audio.onended = onEnd;
    await seek(startMs);
    await audio.play();
    positionTimer = setInterval(
      () => onPosition(audio.currentTime * 1000),
      POSITION_INTERVAL_MS,
    );
  };

  return {
    play,
    seek,
    stop,
    pause: async () => audio.pause(),
    resume: () => audio.play(),
  };
};

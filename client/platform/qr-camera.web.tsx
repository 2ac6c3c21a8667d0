import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import type { QrCameraProps } from "./qr-camera";

const FRAME_INTERVAL = 150;

/** Reads frames until the signal aborts. expo-camera would fetch its decoder from a CDN; this one is a chunk of the app. */
async function scan(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onRead: (text: string) => void,
): Promise<void> {
  const { default: decode } = await import("jsqr");
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: "environment" } });
  const release = (): void => stream.getTracks().forEach((track) => track.stop());
  // At once, so that the camera is free if the scanner is opened again.
  signal.addEventListener("abort", release);
  try {
    signal.throwIfAborted();
    const canvas = document.createElement("canvas");
    const frame = canvas.getContext("2d", { willReadFrequently: true });
    video.srcObject = stream;
    await video.play();
    while (frame && !signal.aborted) {
      const width = (canvas.width = video.videoWidth);
      const height = (canvas.height = video.videoHeight);
      frame.drawImage(video, 0, 0);
      const found = decode(frame.getImageData(0, 0, width, height).data, width, height);
      if (found?.data) onRead(found.data);
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL));
    }
  } finally {
    release();
  }
}

export function QrCamera({ onRead, onFail }: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    if (!video.current) return;
    const closing = new AbortController();
    scan(video.current, closing.signal, (text) => read(text)).catch((error: Error) => {
      if (!closing.signal.aborted) fail(error.name === "NotAllowedError" ? "denied" : "unavailable");
    });
    return () => closing.abort();
  }, []);
  return <video ref={video} aria-hidden muted playsInline style={FILL} />;
}

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;

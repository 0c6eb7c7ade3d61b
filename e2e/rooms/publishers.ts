import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { VIDEO_ENCODINGS } from '../../mobile/room-page/videoEncodings';
import type { SocketMember } from './members';

/** Opens a moving 720p picture and a steady tone, both of which keep the encoders at their limit. */
function createSourceStream(): MediaStream {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
  const context = canvas.getContext('2d')!;
  setInterval(() => {
    for (let index = 0; index < 150; index++) {
      context.fillStyle = `hsl(${Math.random() * 360} 40% 50%)`;
      context.fillRect(Math.random() * 1280, Math.random() * 720, 40, 40);
    }
  }, 200);
  const audioContext = new AudioContext();
  const tone = new OscillatorNode(audioContext, { type: 'sawtooth' });
  const destination = audioContext.createMediaStreamDestination();
  tone.connect(destination);
  tone.start();
  return new MediaStream([
    ...destination.stream.getTracks(),
    ...canvas.captureStream().getTracks(),
  ]);
}

/**
 * Makes each member send video and audio from `page`, with the app's encodings. They receive
 * nothing and leave the 720p layer off, which no grid tile uses, so that one machine can run 15.
 */
export async function publishMedia(page: Page, members: SocketMember[]): Promise<void> {
  const source = await page.evaluateHandle(createSourceStream);
  const encodings = VIDEO_ENCODINGS.map((item) => ({ ...item, active: item.rid !== 'h' }));
  for (const { socket, state } of members) {
    const publisher = await source.evaluateHandle(async (stream, sendEncodings) => {
      const connection = new RTCPeerConnection();
      const direction = 'sendonly';
      connection.addTransceiver(stream.getAudioTracks()[0]!, { direction });
      connection.addTransceiver(stream.getVideoTracks()[0]!, { direction, sendEncodings });
      await connection.setLocalDescription();
      return connection;
    }, encodings);
    const answer = new Promise<{ sdp: string }>((resolve) =>
      socket.once('video:publisherAnswer', resolve),
    );
    const roomId = state.id;
    const sdp = await publisher.evaluate((connection) => connection.localDescription?.sdp);
    socket.emit('video:start', { roomId, connectionId: randomUUID(), sdp, layers: [] });
    socket.emit('room:status', { roomId, status: { isCameraOn: true, isMicrophoneOn: true } });
    await publisher.evaluate(
      async (connection, answerSdp) => {
        await connection.setRemoteDescription({ type: 'answer', sdp: answerSdp });
        const videoSender = connection.getSenders()[1]!;
        await videoSender.setParameters({
          ...videoSender.getParameters(),
          degradationPreference: 'maintain-resolution',
        });
      },
      (await answer).sdp,
    );
  }
}

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { RoomPageCommand } from '../../mobile/src/domain/rooms/roomPageProtocol';
import type { RoomPageProps } from '../../mobile/src/services/device/RoomPage';
import type { TestApp } from './testApp';

interface FakeRoomPage {
  /** The props of the mounted page, through which a test sends events, or null if none is. */
  props: RoomPageProps | null;
  getLastCommand(type: RoomPageCommand['type']): RoomPageCommand | undefined;
}

/** Gives `app` a room page that loads at once and records its commands. */
export function installFakeRoomPage(app: TestApp): FakeRoomPage {
  const commands: RoomPageCommand[] = [];
  const page: FakeRoomPage = {
    props: null,
    getLastCommand: (type) => commands.findLast((command) => command.type === type),
  };

  app.services.RoomPage = function RoomPage(props: RoomPageProps): null {
    useImperativeHandle(props.ref, () => ({ send: (command) => commands.push(command) }), []);
    const loadPage = useEffectEvent(() => {
      page.props = props;
      props.onLoad();
    });
    useEffect(() => {
      loadPage();
      return () => {
        page.props = null;
      };
    }, []);
    return null;
  };
  return page;
}

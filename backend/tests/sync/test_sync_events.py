from tests.support.rows import build_session, build_todo


async def test_upload_notifies_the_users_sockets(user, connect_socket):
    socket = await connect_socket(user)

    await user.client.post(
        "/sync", json={"cursor": 0, "todos": [build_todo()], "sessions": [build_session()]}
    )

    assert await socket.receive("sync:changed") == {"cursor": 2}


async def test_upload_does_not_notify_another_user(user, other_user, connect_socket):
    socket = await connect_socket(other_user)

    await user.client.post("/sync", json={"cursor": 0, "todos": [build_todo()]})

    assert await socket.drain("sync:changed") == []


async def test_repeated_upload_notifies_once(user, connect_socket):
    socket = await connect_socket(user)
    request = {"cursor": 0, "todos": [build_todo()]}

    await user.client.post("/sync", json=request)
    await user.client.post("/sync", json=request)

    assert await socket.drain("sync:changed") == [{"cursor": 1}]

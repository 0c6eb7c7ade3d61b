"""Arranges follows and co-studies through the API."""

PRESET = {"timingMode": "pomodoro", "studyMode": "light", "targetMinutes": 30, "pomodoroTarget": 2}


async def follow(follower, followee):
    response = await follower.client.put(f"/partners/follows/{followee.id}")
    response.raise_for_status()


async def block(blocker, blocked):
    response = await blocker.client.put(f"/blocks/{blocked.id}")
    response.raise_for_status()


async def list_nicknames(account, path, **parameters):
    response = await account.client.get(path, params=parameters)
    return [item["user"]["nickname"] for item in response.raise_for_status().json()["items"]]


async def create_co_study(socket):
    return (await socket.call("costudy:create", PRESET))["data"]


async def join_co_study(socket, co_study):
    return await socket.call("costudy:join", {"code": co_study["code"]})


async def send_co_study_event(socket, event, co_study, **payload):
    return await socket.call(event, {"coStudyId": co_study["id"], **payload})


def get_statuses(co_study):
    return {member["user"]["nickname"]: member["status"] for member in co_study["members"]}

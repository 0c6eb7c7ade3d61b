"""Requests that create posts, images and reports."""

from deskmate.posts.models import Category
from tests.uploads.image_files import create_jpeg


async def insert_category(open_context, *, name="Maths", **columns):
    category = Category(name_en=name, name_zh="数学", **columns)
    async with open_context() as context:
        context.session.add(category)
    return str(category.id)


def build_post(category_id, **fields):
    post = {"title": "Limits", "bodyHtml": "<p>Notes</p>", "type": "note"}
    return post | {"categoryId": category_id} | fields


async def create_post(account, category_id, **fields):
    response = await account.client.post("/posts", json=build_post(category_id, **fields))
    return response.raise_for_status().json()


async def get_post(account, post):
    return (await account.client.get(f"/posts/{post['id']}")).raise_for_status().json()


async def list_post_titles(account, **parameters):
    response = await account.client.get("/posts", params=parameters)
    return [post["title"] for post in response.raise_for_status().json()["items"]]


async def create_comment(account, post, text="Thanks"):
    response = await account.client.post(f"/posts/{post['id']}/comments", json={"text": text})
    return response.raise_for_status().json()


async def list_comment_texts(account, post):
    response = await account.client.get(f"/posts/{post['id']}/comments")
    return [comment["text"] for comment in response.raise_for_status().json()["items"]]


async def send_upload(account, content):
    return await account.client.post("/uploads", files={"file": ("a.jpg", content, "image/jpeg")})


async def upload_image(account):
    return (await send_upload(account, create_jpeg())).raise_for_status().json()


async def send_report(account, target_type, target_id, *, reason="spam", **fields):
    report = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return await account.client.post("/reports", json=report | fields)


async def hide_post(create_user, post):
    for _ in range(3):
        (await send_report(await create_user(), "post", post["id"])).raise_for_status()


async def list_queue(admin):
    return (await admin.client.get("/admin/reports")).json()["items"]


async def resolve_reports(admin, target_type, target_id, action):
    path = f"/admin/reports/{target_type}/{target_id}/resolve"
    return await admin.client.post(path, json={"action": action})


def get_refusal(response):
    return response.status_code, response.json()["code"]

"""The posts of posts.json, with their images, trees, likes, comments and reports."""

from datetime import timedelta
from pathlib import Path
from random import Random
from uuid import uuid4

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlmodel import col

from deskmate.content.importer import get_content_id
from deskmate.core.context import Context
from deskmate.core.schemas import Schema
from deskmate.moderation.models import ReportReason, ReportTargetType
from deskmate.moderation.schemas import ReportCreate
from deskmate.moderation.service import create_report
from deskmate.posts.likes import like_post
from deskmate.posts.models import Comment, Post, PostImage, PostType
from deskmate.posts.service import build_text_columns
from deskmate.posts.trees import read_trees
from deskmate.sync.models import FocusSession
from deskmate.uploads.images import process_image
from deskmate.uploads.models import Upload
from deskmate.uploads.storage import write_image_files
from deskmate.users.models import Role, User
from dev.demo.accounts import DemoUsers
from dev.demo.post_images import draw_post_image

POSTS_PATH = Path(__file__).with_name("posts.json")
COMMENT_INTERVAL = timedelta(minutes=23)


class DemoPost(Schema):
    author: str
    title: str
    type: PostType
    category: str
    age_minutes: int
    body_html: str
    like_count: int
    # Pairs of a user's name and the comment's text.
    comments: list[tuple[str, str]]
    images: tuple[str, ...] = ()
    tree_count: int = 0
    report_reasons: tuple[ReportReason, ...] = ()


async def load_demo_data(context: Context, users: DemoUsers) -> None:
    random = Random(1)
    for demo_post in TypeAdapter(list[DemoPost]).validate_json(POSTS_PATH.read_bytes()):
        author = users[demo_post.author]
        post = await _insert_post(context, demo_post, author)
        await _insert_images(context, post, demo_post.images)
        context.session.add_all(
            Comment(
                id=uuid4(),
                post_id=post.id,
                author_id=users[name].id,
                text=text,
                created_at=post.created_at + number * COMMENT_INTERVAL,
            )
            for number, (name, text) in enumerate(demo_post.comments, start=1)
        )

        readers = [user for user in users.values() if user.role is Role.LEARNER and user != author]
        for reader in random.sample(readers, demo_post.like_count):
            await like_post(context, user_id=reader.id, post_id=post.id)
        for reader, reason in zip(readers, demo_post.report_reasons, strict=False):
            report = ReportCreate(
                target_type=ReportTargetType.POST, target_id=post.id, reason=reason
            )
            await create_report(context, reporter_id=reader.id, request=report)


async def _insert_post(context: Context, demo_post: DemoPost, author: User) -> Post:
    post = Post(
        id=uuid4(),
        author_id=author.id,
        category_id=get_content_id("categories", demo_post.category),
        type=demo_post.type,
        comment_count=len(demo_post.comments),
        created_at=context.now - timedelta(minutes=demo_post.age_minutes),
        **build_text_columns(title=demo_post.title, raw_html=demo_post.body_html),
    )
    if demo_post.tree_count:
        sessions = await context.execute(
            select(col(FocusSession.id))
            .where(
                col(FocusSession.user_id) == author.id, col(FocusSession.ended_at) < post.created_at
            )
            .order_by(col(FocusSession.started_at).desc())
            .limit(demo_post.tree_count)
        )
        trees = await read_trees(context, author_id=author.id, session_ids=sessions.scalars().all())
        post.trees = trees.model_dump(mode="json")
    context.session.add(post)
    await context.session.flush()
    return post


async def _insert_images(context: Context, post: Post, names: tuple[str, ...]) -> None:
    for position, name in enumerate(names):
        image = process_image(draw_post_image(name))
        upload = Upload(
            owner_id=post.author_id, width=image.width, height=image.height, created_at=context.now
        )
        write_image_files(context.settings.upload_directory, upload.id, image)
        context.session.add(upload)
        await context.session.flush()
        context.session.add(PostImage(post_id=post.id, position=position, upload_id=upload.id))

"""Pictures for the demo posts, drawn on a 1600 by 1200 canvas."""

import math
from collections.abc import Callable
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

CANVAS_SIZE = (1600, 1200)
INK = "#22214F"
PAPER = "#FFFDF7"
MARKER_COLORS = ("#6366F1", "#14B8A6", "#F59E0B", "#F472B6", "#38BDF8")

Canvas = ImageDraw.ImageDraw


def _draw_text(canvas: Canvas, x: float, y: float, text: str, size: int, color: str = INK) -> None:
    font = ImageFont.load_default(size)
    canvas.text((x, y), text, fill=color, font=font, anchor="mm", stroke_width=size // 50)


def _draw_page(canvas: Canvas, desk_color: str) -> None:
    canvas.rectangle((0, 0, *CANVAS_SIZE), fill=desk_color)
    canvas.rounded_rectangle((260, 90, 1340, 1110), 36, fill=PAPER)
    for y in range(170, 1080, 96):
        canvas.ellipse((290, y - 14, 318, y + 14), fill=desk_color)


def _draw_graph(canvas: Canvas) -> None:
    _draw_page(canvas, "#C4C1F7")
    for offset in range(0, 901, 60):
        canvas.line((380 + offset, 330, 380 + offset, 990), fill="#E3E6F5", width=3)
    for y in range(330, 991, 60):
        canvas.line((380, y, 1280, y), fill="#E3E6F5", width=3)
    canvas.line((380, 810, 1280, 810), fill=INK, width=6)
    canvas.line((830, 330, 830, 990), fill=INK, width=6)
    inputs = [(step + 0.5) / 40 for step in range(-440, 440)]
    for x in inputs:
        canvas.circle((830 + x * 40, 810 - 400 * math.sin(x) / x), 7, fill=MARKER_COLORS[0])
    canvas.circle((830, 410), 20, fill=PAPER, outline=MARKER_COLORS[3], width=8)
    canvas.rounded_rectangle((520, 170, 1140, 270), 20, fill="#FDE9A8")
    _draw_text(canvas, 830, 220, "lim sin x / x = 1", 76)


def _draw_planner(canvas: Canvas) -> None:
    _draw_page(canvas, "#FBD5A5")
    _draw_text(canvas, 820, 190, "This week", 80)
    for row, weekday in enumerate(["Mon", "Tue", "Wed", "Thu", "Fri", "Sat"]):
        y = 330 + row * 130
        _draw_text(canvas, 440, y, weekday, 52)
        x = 540
        for column in range(3):
            width = 130 + (row * 53 + column * 97) % 130
            color = MARKER_COLORS[(row + column * 2) % 5]
            canvas.rounded_rectangle((x, y - 42, x + width, y + 42), 24, fill=color)
            x += width + 18


def _draw_mind_map(canvas: Canvas) -> None:
    canvas.rectangle((0, 0, *CANVAS_SIZE), fill="#DDF7E8")
    for index, label in enumerate(["Nucleus", "Membrane", "Ribosome", "Vacuole", "Cytosol"]):
        angle = math.tau * index / 5 - math.pi / 2
        x, y = 800 + 400 * math.cos(angle), 630 + 410 * math.sin(angle)
        color = MARKER_COLORS[index]
        canvas.line((800, 630, x, y), fill=color, width=16)
        box = (x - 180, y - 66, x + 180, y + 66)
        canvas.rounded_rectangle(box, 66, fill=PAPER, outline=color, width=12)
        _draw_text(canvas, x, y, label, 58)
    canvas.circle((800, 630), 150, fill="#17646B")
    _draw_text(canvas, 800, 630, "Cell", 96, PAPER)


def _draw_flashcards(canvas: Canvas) -> None:
    canvas.rectangle((0, 0, *CANVAS_SIZE), fill="#FAD1E3")
    words = {"diligent": "works with care", "concise": "short and clear", "retain": "keep in mind"}
    for index, (word, meaning) in enumerate(words.items()):
        x, y = 700 + index * 100, 270 + index * 330
        canvas.rounded_rectangle((x - 370, y - 128, x + 390, y + 162), 32, fill="#E9A8C6")
        canvas.rounded_rectangle((x - 380, y - 145, x + 380, y + 145), 32, fill=PAPER)
        canvas.circle((x - 300, y), 26, fill=MARKER_COLORS[index])
        _draw_text(canvas, x, y - 36, word, 100)
        _draw_text(canvas, x, y + 72, meaning, 50, "#64646F")


def _draw_scores(canvas: Canvas) -> None:
    _draw_page(canvas, "#BAE3F9")
    _draw_text(canvas, 820, 190, "Mock scores", 80)
    for index, score in enumerate([88, 97, 95, 112, 121, 134]):
        x, top = 470 + index * 144, 1010 - (score - 55) * 8
        color = MARKER_COLORS[0] if index == 5 else "#C4C1F7"
        canvas.rounded_rectangle((x - 52, top, x + 52, 1010), 24, fill=color)
        _draw_text(canvas, x, top - 48, str(score), 54)


def _draw_desk(canvas: Canvas, wall_color: str, sky_color: str, ridge_colors: list[str]) -> None:
    canvas.rectangle((0, 0, *CANVAS_SIZE), fill=wall_color)
    canvas.rectangle((360, 110, 1240, 740), fill=sky_color)
    canvas.circle((1010, 370), 92, fill="#FFF4DC")
    for index, color in enumerate(ridge_colors):
        ridge = [
            (x, 470 + index * 85 + 44 * math.sin(x / (130 + index * 30) + index * 2))
            for x in range(360, 1241, 8)
        ]
        canvas.polygon([*ridge, (1240, 740), (360, 740)], fill=color)
    canvas.rounded_rectangle((345, 95, 1255, 755), 24, outline=PAPER, width=26)
    canvas.line((800, 110, 800, 740), fill=PAPER, width=18)
    canvas.rectangle((0, 890, *CANVAS_SIZE), fill="#D9A273")
    for index, color in enumerate(MARKER_COLORS[:3]):
        x, y = 250 + index * 22, 900 - index * 62
        canvas.rounded_rectangle((x, y, x + 300 - index * 36, y + 58), 14, fill=color)
    canvas.polygon([(620, 950), (830, 975), (830, 1130), (560, 1105)], fill=PAPER)
    canvas.polygon([(1040, 950), (830, 975), (830, 1130), (1100, 1105)], fill="#F3EEDF")
    canvas.circle((1290, 890), 52, outline=PAPER, width=18)
    canvas.rounded_rectangle((1140, 810, 1290, 980), 30, fill=PAPER)


def _draw_morning_desk(canvas: Canvas) -> None:
    _draw_desk(canvas, "#FFE8C2", "#F0A3B4", ["#B47FB5", "#7462A8", "#3D3B7E"])


def _draw_night_desk(canvas: Canvas) -> None:
    _draw_desk(canvas, "#45417F", "#1A1747", ["#5B4BB0", "#3B3486", "#2A2566"])


_DRAWINGS: dict[str, Callable[[Canvas], None]] = {
    "flashcards": _draw_flashcards,
    "graph": _draw_graph,
    "mindMap": _draw_mind_map,
    "morningDesk": _draw_morning_desk,
    "nightDesk": _draw_night_desk,
    "planner": _draw_planner,
    "scores": _draw_scores,
}


def draw_post_image(name: str) -> BytesIO:
    image = Image.new("RGB", CANVAS_SIZE)
    _DRAWINGS[name](ImageDraw.Draw(image))
    file = BytesIO()
    image.resize((1000, 750)).save(file, "JPEG", quality=95)
    file.seek(0)
    return file

"""Draws the sample photos of maintenance requests and complaints."""

from collections.abc import Callable
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageDraw

from geeran.accounts.models import User
from geeran.media.services import create_photo

WIDTH, HEIGHT = 1200, 900
WATER = "#3D9BF0"

Scene = Callable[[ImageDraw.ImageDraw], None]


def draw_tiles(canvas: ImageDraw.ImageDraw, color: str) -> None:
    canvas.rectangle((0, 0, WIDTH, HEIGHT), "#F7F7F4")
    for x in range(0, WIDTH, 150):
        for y in range(0, HEIGHT, 150):
            canvas.rounded_rectangle((x + 4, y + 4, x + 146, y + 146), 8, color)


def draw_drop(canvas: ImageDraw.ImageDraw, x: int, y: int) -> None:
    canvas.circle((x, y), 24, WATER)
    canvas.polygon([(x, y - 56), (x - 22, y - 10), (x + 22, y - 10)], WATER)


def draw_leaking_trap(canvas: ImageDraw.ImageDraw) -> None:
    draw_tiles(canvas, "#D5E4E8")
    canvas.rounded_rectangle((200, -100, 800, 150), 90, "#FFFFFF", "#AEB8BF", 6)
    for color, width in [("#66727C", 90), ("#B9C2C9", 70)]:
        canvas.line(
            [(500, 150), (500, 470), (560, 530), (660, 530), (720, 470), (720, 380), (WIDTH, 380)],
            color,
            width,
            "curve",
        )
    canvas.rounded_rectangle((435, 290, 565, 345), 10, "#525C65")
    draw_drop(canvas, 600, 660)
    draw_drop(canvas, 600, 770)
    canvas.ellipse((380, 830, 820, 920), WATER)


def draw_wet_cabinet(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle((0, 0, WIDTH, HEIGHT), "#8A6240")
    canvas.rectangle((200, 0, 1000, 520), "#B98D5F")
    canvas.polygon([(200, 520), (1000, 520), (WIDTH, HEIGHT), (0, HEIGHT)], "#D9B485")
    canvas.rectangle((470, 0, 540, 240), "#B9C2C9")
    canvas.ellipse((260, 600, 860, 830), "#8CC4F2")
    canvas.ellipse((400, 660, 640, 750), outline="#FFFFFF", width=6)
    canvas.polygon([(740, 380), (940, 380), (915, 620), (765, 620)], "#D8483E")
    draw_drop(canvas, 505, 400)
    draw_drop(canvas, 505, 560)


def draw_scorched_socket(canvas: ImageDraw.ImageDraw) -> None:
    draw_tiles(canvas, "#E9DFC9")
    canvas.rounded_rectangle((350, 200, 850, 700), 50, "#FFFFFF", "#C9C4B8", 8)
    canvas.circle((600, 450), 170, "#ECEAE4")
    for radius, color in [(105, "#C9B79C"), (75, "#8A7458"), (50, "#4A3B2B")]:
        canvas.circle((670, 440), radius, color)
    for x in (530, 670):
        canvas.circle((x, 450), 26, "#1B1B1B")


def draw_dry_garden(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle((0, 0, WIDTH, 380), "#BFE2F7")
    for x in range(0, WIDTH + 1, 150):
        canvas.circle((x, 370), 115, "#2F7D45")
    canvas.rectangle((0, 400, WIDTH, HEIGHT), "#6DB257")
    canvas.ellipse((220, 520, 980, 840), "#CDB56B")
    canvas.rectangle((580, 560, 620, 700), "#3A3F44")
    canvas.rounded_rectangle((545, 530, 655, 575), 12, "#E2762B")


def draw_dark_path(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle((0, 0, WIDTH, HEIGHT), "#14264A")
    canvas.rectangle((0, 620, WIDTH, HEIGHT), "#16382F")
    canvas.polygon([(540, 620), (660, 620), (900, HEIGHT), (300, HEIGHT)], "#47526B")
    for x, lamp_color in [(330, "#FFE08A"), (870, "#5A6478")]:
        canvas.rectangle((x - 10, 300, x + 10, 760), "#0A1226")
        canvas.circle((x, 260), 62, lamp_color)


def upload_picture(uploader: User, draw_scene: Scene) -> UUID:
    image = Image.new("RGB", (WIDTH, HEIGHT))
    draw_scene(ImageDraw.Draw(image))
    file = BytesIO()
    image.save(file, "JPEG", quality=95)
    return create_photo(uploader=uploader, file=file).id

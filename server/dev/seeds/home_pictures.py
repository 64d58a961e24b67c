"""Draws the sample photos of rental listings. Each scene takes an accent colour, so that homes differ."""

from collections.abc import Callable
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageDraw

from geeran.accounts.models import User
from geeran.media.services import create_photo

WIDTH, HEIGHT = 1200, 750
FLOOR_Y = 560
SKY, GLASS, LEAF, WOOD, WHITE = "#BFE3F7", "#8FC6E8", "#3F8F5A", "#A9774A", "#FFFFFF"

HomeScene = Callable[[ImageDraw.ImageDraw, str], None]


def draw_window(canvas: ImageDraw.ImageDraw, x: int, y: int, width: int, height: int) -> None:
    canvas.rectangle((x, y, x + width, y + height), GLASS, WHITE, 10)
    canvas.line((x + width // 2, y, x + width // 2, y + height), WHITE, 8)


def draw_leaves(canvas: ImageDraw.ImageDraw, x: int, y: int, length: int) -> None:
    for offset_x, offset_y in [(-1, 0.3), (-0.9, -0.4), (-0.35, -0.9), (0.35, -0.9), (0.9, -0.4), (1, 0.3)]:
        tip = (x + offset_x * length, y + offset_y * length)
        middle_x, middle_y = (x + tip[0]) / 2, (y + tip[1]) / 2
        spread_x, spread_y = offset_y * length / 6, -offset_x * length / 6
        edges = [(middle_x + spread_x, middle_y + spread_y), (middle_x - spread_x, middle_y - spread_y)]
        canvas.polygon([(x, y), edges[0], tip, edges[1]], LEAF)


def draw_room(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle((0, 0, WIDTH, FLOOR_Y), "#F3EDE3")
    canvas.rectangle((0, FLOOR_Y, WIDTH, HEIGHT), "#D8B78C")
    for x in range(-300, WIDTH + 300, 120):
        canvas.line((x, FLOOR_Y, x + (x - WIDTH // 2) // 3, HEIGHT), "#C9A577", 3)
    canvas.rectangle((0, FLOOR_Y - 16, WIDTH, FLOOR_Y), WHITE)
    draw_leaves(canvas, 110, 480, 110)
    canvas.polygon([(65, 500), (155, 500), (140, 610), (80, 610)], "#C8734B")


def draw_facade(canvas: ImageDraw.ImageDraw, accent: str) -> None:
    canvas.rectangle((0, 0, WIDTH, FLOOR_Y), SKY)
    canvas.circle((1040, 120), 64, "#FFE28A")
    canvas.rectangle((0, FLOOR_Y, WIDTH, HEIGHT), "#8CC478")
    canvas.rectangle((270, 250, 640, 580), "#F6EEDF")
    canvas.rectangle((640, 140, 930, 580), "#EBDCC2")
    for roof in [(250, 226, 640, 254), (620, 116, 950, 144)]:
        canvas.rectangle(roof, accent)
    for x, y, width, height in [(310, 290, 120, 100), (480, 290, 120, 100), (310, 440, 290, 120), (685, 190, 200, 150)]:
        draw_window(canvas, x, y, width, height)
    canvas.rectangle((665, 335, 905, 355), accent)
    canvas.rounded_rectangle((735, 420, 835, 580), 50, WOOD, corners=(True, True, False, False))
    canvas.rounded_rectangle((200, 620, 680, 715), 40, "#5CC2E6", WHITE, 12)
    canvas.polygon([(735, 580), (835, 580), (900, HEIGHT), (740, HEIGHT)], "#EFE5D2")
    for x, y in [(130, 270), (1070, 330)]:
        canvas.line((x, y, x + 16, 610), WOOD, 20)
        draw_leaves(canvas, x, y, 130)


def draw_living_room(canvas: ImageDraw.ImageDraw, accent: str) -> None:
    draw_room(canvas)
    draw_window(canvas, 850, 90, 280, 400)
    for x in (330, 540):
        canvas.rectangle((x, 120, x + 160, 290), WHITE, WOOD, 8)
        canvas.circle((x + 80, 205), 42, accent if x < 400 else "#F0C36B")
    canvas.ellipse((190, 600, 860, 735), "#F5EFE4")
    canvas.rounded_rectangle((270, 360, 760, 540), 40, accent)
    canvas.rounded_rectangle((230, 460, 800, 595), 36, accent, "#F3EDE3", 4)
    for x in (310, 620):
        canvas.rounded_rectangle((x, 390, x + 100, 480), 20, "#F7E7C6")
    for x in (430, 590):
        canvas.rectangle((x, 640, x + 14, 700), "#7D5533")
    canvas.ellipse((390, 610, 640, 660), WOOD)


def draw_bedroom(canvas: ImageDraw.ImageDraw, accent: str) -> None:
    draw_room(canvas)
    draw_window(canvas, 450, 60, 360, 190)
    canvas.rounded_rectangle((390, 300, 870, 520), 28, WOOD)
    canvas.polygon([(400, 450), (860, 450), (930, 680), (330, 680)], WHITE)
    canvas.polygon([(372, 530), (888, 530), (936, 700), (324, 700)], accent)
    for x in (440, 650):
        canvas.rounded_rectangle((x, 400, x + 170, 480), 26, "#F7E7C6")
    for x in (250, 920):
        canvas.rectangle((x, 480, x + 100, 590), "#7D5533")
        canvas.rectangle((x + 46, 430, x + 54, 480), "#555555")
        canvas.polygon([(x + 25, 370), (x + 75, 370), (x + 92, 432), (x + 8, 432)], "#FFE28A")


def upload_home_picture(uploader: User, draw_scene: HomeScene, accent: str) -> UUID:
    image = Image.new("RGB", (WIDTH, HEIGHT))
    draw_scene(ImageDraw.Draw(image), accent)
    file = BytesIO()
    image.save(file, "JPEG", quality=95)
    file.seek(0)
    return create_photo(uploader=uploader, file=file).id

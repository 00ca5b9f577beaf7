"""Draws the sample sites' pictures: a dish in a bowl, seen from above."""

import math
import random
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter

WIDTH, HEIGHT = 1600, 1200
CENTER = (WIDTH / 2, HEIGHT / 2)
TOPPING_COUNT = 46

# The colours of the table, the food and its toppings.
PALETTES = {
    "lentil-soup": ("#35524a", "#e58a2b", ["#fbf1dc", "#4f7d3a", "#b5471f"]),
    "lemon-loaf": ("#9db7c4", "#f3d77a", ["#fffaf0", "#f0c020", "#3b3a45"]),
    "shakshuka": ("#d9c7a7", "#c23b22", ["#fffaf0", "#f6b221", "#4f7d3a"]),
    "pea-risotto": ("#7a5c48", "#efe3b8", ["#6aa53b", "#86bd4f", "#2f6b3a"]),
    "flatbread": ("#46586e", "#ecd3a0", ["#a8692e", "#c98f4c", "#5d8a42"]),
    "noodles": ("#23262b", "#dba254", ["#b52f1c", "#79ad4b", "#f3dfb4"]),
    "oats": ("#e9cfc4", "#f5ecdc", ["#3b3f7a", "#55508f", "#e0a93b"]),
    "market": ("#b9a27f", "#5d8a42", ["#d2402a", "#ef9b2d", "#6d2f5a"]),
}


@cache
def draw_picture(name: str) -> bytes:
    table_color, food_color, topping_colors = PALETTES[name]
    image = Image.new("RGB", (WIDTH, HEIGHT), table_color)
    ImageDraw.Draw(image, "RGBA").circle((CENTER[0] + 24, CENTER[1] + 36), 500, "#00000060")
    image = image.filter(ImageFilter.BoxBlur(30))

    draw = ImageDraw.Draw(image)
    draw.circle(CENTER, 500, "#faf6ef")
    draw.circle(CENTER, 440, "#e9e1d4")
    draw.circle(CENTER, 415, food_color)
    generator = random.Random(name)
    for _ in range(TOPPING_COUNT):
        angle, distance = generator.uniform(0, math.tau), 350 * math.sqrt(generator.random())
        position = (CENTER[0] + distance * math.cos(angle), CENTER[1] + distance * math.sin(angle))
        draw.circle(position, generator.uniform(8, 36), generator.choice(topping_colors))

    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=85)
    return output.getvalue()

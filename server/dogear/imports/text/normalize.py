"""Stage 1: removes the styling of social posts and leaves plain lines."""

import re
import unicodedata
from string import ascii_lowercase

CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\ud800-\udfff]")
INVISIBLE_CHARACTERS = re.compile(
    "[\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufffc\U000e0000-\U000e007f]"
    # Joiners and variation selectors have meaning only in emoji and in non-Latin scripts.
    "|(?<![\u0590-\U0010ffff])[\u200c\u200d\ufe00-\ufe0f]+"
)
# With the braille blank and the Hangul filler, which captions use to keep empty lines.
SPACES = re.compile("[\t\xa0\u2000-\u200a\u202f\u205f\u2800\u3000\u3164]")
# Mathematical bold and italic letters, and full-width forms. NFKC of the rest would break "1½".
STYLED_CHARACTERS = re.compile("[\U0001d400-\U0001d7ff\u210a-\u2113\uff01-\uff5e]+")
# Small capitals and enclosed letters, which NFKC leaves unchanged.
DECORATIVE_LETTERS = {
    ord(character): letter
    for alphabet in (
        "ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯʀꜱᴛᴜᴠᴡxʏᴢ",
        *(map(chr, range(start, start + 26)) for start in (0x24B6, 0x1F130, 0x1F150, 0x1F170)),
    )
    for character, letter in zip(alphabet, ascii_lowercase, strict=True)
}
ENCLOSED_NUMBER = re.compile("\\d\u20e3|[①-⑳❶-❿➀-➓]")
MARKDOWN_SYNTAX = re.compile(r"^#{1,6} |\*\*|__", re.MULTILINE)
HASHTAG = re.compile(r"(?<![&/])#(?!\d+\b)(\w+)")
# One hashtag between two words stands for a word of the sentence.
INLINE_HASHTAG = re.compile(r"(?<!\S)(\w[\w']{0,30} )#(\w+)(?=,? [a-z])")


def normalize_characters(text: str) -> str:
    text = SPACES.sub(" ", INVISIBLE_CHARACTERS.sub("", CONTROL_CHARACTERS.sub("", text)))
    text = STYLED_CHARACTERS.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return unicodedata.normalize("NFC", text)


def normalize_text(text: str) -> list[str]:
    """Return the lines of `text`. Removed hashtags leave two spaces, like a lost line break."""
    text = MARKDOWN_SYNTAX.sub("", normalize_characters(text).translate(DECORATIVE_LETTERS))
    text = ENCLOSED_NUMBER.sub(lambda match: f" {unicodedata.numeric(match[0][0]):.0f}. ", text)
    text = HASHTAG.sub("  ", INLINE_HASHTAG.sub(r"\1\2", text))
    return [line.strip() for line in text.splitlines()]


def find_hashtags(text: str) -> list[str]:
    return HASHTAG.findall(text)

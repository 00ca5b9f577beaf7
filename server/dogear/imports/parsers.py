"""The CPU-bound part of an import. The API runs these functions in worker processes."""

from dataclasses import replace

from dogear.imports.extracted_recipe import ExtractedRecipe
from dogear.imports.limits import MAX_TEXT_LENGTH
from dogear.imports.links import classify_url, resolve_reference
from dogear.imports.pages.web_page import read_web_page
from dogear.imports.posts.instagram import read_instagram_post
from dogear.imports.posts.tiktok import read_tiktok_post
from dogear.imports.text.splitter import split_text

POST_READERS = {"tiktok": read_tiktok_post, "instagram": read_instagram_post}


def parse_text(text: str) -> ExtractedRecipe:
    """The notes keep all of `text`, so nothing that the splitter left out is lost."""
    return replace(split_text(text), notes=text.strip() or None)


def parse_page(html: str, url: str) -> ExtractedRecipe:
    read_post = POST_READERS.get(classify_url(url))
    if read_post is None:
        return read_web_page(html, url)
    post = read_post(html)
    recipe = parse_text(post.caption[:MAX_TEXT_LENGTH])
    return replace(recipe, image_url=resolve_reference(url, post.cover_url))

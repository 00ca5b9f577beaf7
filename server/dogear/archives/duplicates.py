"""Decides whether the user already has an archived recipe."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dogear.archives.bundle import RecipeBundle
from dogear.archives.collection import read_bundles
from dogear.archives.models import ArchiveJob, RecipeOrigin
from dogear.sync.constraints import normalize_name
from dogear.sync.models import Recipe


class DuplicateFinder:
    def __init__(self, session: Session, job: ArchiveJob, archived_ids: set[UUID]) -> None:
        """A recipe that originates from one of `archived_ids` matches only that entry."""
        self.user_id = job.user_id
        origin_query = select(RecipeOrigin.origin_id, RecipeOrigin.recipe_id)
        origins = session.execute(origin_query.filter_by(user_id=job.user_id)).all()
        recipe_query = select(Recipe.id, Recipe.title, Recipe.server_updated_at < job.created_at)
        recipes = session.execute(
            recipe_query.filter_by(user_id=job.user_id, deleted_at=None)
        ).all()

        # The ids under which the user's recipes were exported or imported.
        recipe_ids = {recipe_id for recipe_id, _, _ in recipes}
        self.origin_ids = recipe_ids | {
            origin_id for origin_id, recipe_id in origins if recipe_id in recipe_ids
        }
        matched_ids = archived_ids | {
            recipe_id for origin_id, recipe_id in origins if origin_id in archived_ids
        }
        self.ids_by_title: defaultdict[str, list[UUID]] = defaultdict(list)
        for recipe_id, title, is_before_job in recipes:
            # Only recipes from before the job, so that the entries do not match each other.
            if is_before_job and recipe_id not in matched_ids:
                self.ids_by_title[normalize_name(title)].append(recipe_id)

    def add_origin(self, origin_id: UUID) -> None:
        self.origin_ids.add(origin_id)

    def is_duplicate(self, session: Session, bundle: RecipeBundle) -> bool:
        """A deleted recipe is not a duplicate, so an import adds it again."""
        if bundle.recipe.id in self.origin_ids:
            return True
        candidate_ids = self.ids_by_title.get(normalize_name(bundle.recipe.title))
        candidates = read_bundles(session, self.user_id, candidate_ids) if candidate_ids else []
        return any(has_same_content(bundle, candidate) for candidate in candidates)


def has_same_content(bundle: RecipeBundle, other: RecipeBundle) -> bool:
    source_url = bundle.recipe.source_url
    has_same_source = source_url is not None and source_url == other.recipe.source_url
    lines = list_normalized_lines(bundle)
    # Two recipes without lines can still differ in their photos and notes.
    return has_same_source or (bool(lines) and lines == list_normalized_lines(other))


def list_normalized_lines(bundle: RecipeBundle) -> list[str]:
    texts = [row.raw_text for row in bundle.ingredients] + [row.text for row in bundle.steps]
    return [normalize_name(text) for text in texts]

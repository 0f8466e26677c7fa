from collections.abc import Iterable
from typing import TYPE_CHECKING

from django.db.models import Model
from django.http import HttpRequest
from unfold.admin import ModelAdmin

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise


class CascadingDeleteAdmin(ModelAdmin):
    """Confirms a deletion with deletion_notice instead of a list of every dependent row.

    Django's default page loads each dependent message, and refuses the deletion when a dependent
    model is read-only in the admin, as push deliveries are.
    """

    deletion_notice: "StrOrPromise"

    def get_deleted_objects(
        self, objs: Iterable[Model], request: HttpRequest
    ) -> tuple[list[str], dict[str, int], set[str], list[str]]:
        return [*map(str, objs), str(self.deletion_notice)], {}, set(), []

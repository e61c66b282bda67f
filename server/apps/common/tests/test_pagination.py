from base64 import b64encode

import pytest
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from apps.common.models import QueuedEmail
from apps.common.pagination import CursorPagination, OffsetPagination


def get_page(rows, query):
    paginator = OffsetPagination()
    page = paginator.paginate_queryset(rows, Request(APIRequestFactory().get(f"/rows?{query}")))
    return paginator.get_paginated_response(page).data


def test_page_links_to_next_page():
    assert get_page([1, 2, 3], "limit=2") == {
        "results": [1, 2],
        "next": "http://testserver/rows?limit=2&offset=2",
    }


def test_full_last_page_has_no_next_link():
    assert get_page([1, 2, 3, 4], "limit=2&offset=2") == {"results": [3, 4], "next": None}


@pytest.mark.parametrize("position", [b"p=abc", b"p=%00", b"p=99999-01-01"])
def test_cursor_with_invalid_position_is_not_found(db, position):
    paginator = CursorPagination()
    paginator.ordering = "created_at"
    request = Request(APIRequestFactory().get("/rows", {"cursor": b64encode(position)}))

    with pytest.raises(NotFound):
        paginator.paginate_queryset(QueuedEmail.objects.all(), request)

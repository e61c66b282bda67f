from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from apps.common.pagination import OffsetPagination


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

"""The production application with CORS for the browser preview, which has another origin.

A Django middleware would miss the media downloads, which are served outside Django.
"""

from starlette.middleware.cors import CORSMiddleware

from config import asgi

application = CORSMiddleware(
    asgi.application,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["ETag"],
)

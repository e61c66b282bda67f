from django.urls import path

from apps.media.views import MediaUploadView

urlpatterns = [path("media", MediaUploadView.as_view())]

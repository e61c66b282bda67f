from django.urls import path

from apps.messaging import views

urlpatterns = [
    path("patients/<uuid:pk>/messages", views.MessageListView.as_view()),
    path("patients/<uuid:pk>/messages/read", views.MessageReadView.as_view()),
    path("threads", views.ThreadListView.as_view()),
    path("unread-count", views.UnreadCountView.as_view()),
]

from django.urls import path

from apps.feedback import views

urlpatterns = [
    path("feedback", views.FeedbackSubmitView.as_view()),
    path("patients/<uuid:pk>/feedback", views.FeedbackListView.as_view()),
    path("patients/<uuid:pk>/feedback/review", views.FeedbackReviewView.as_view()),
    path("patients/<uuid:pk>/adherence", views.AdherenceView.as_view()),
]

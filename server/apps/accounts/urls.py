from django.urls import path

from apps.accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    # A licence number can contain slashes.
    path("providers/<path:providerId>", views.ProviderView.as_view()),
]

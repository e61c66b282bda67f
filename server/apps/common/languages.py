from django.db import models


class Language(models.TextChoices):
    EN = "en"
    AR = "ar"

from django.db import models


class ExerciseSource(models.TextChoices):
    BUILTIN = "builtin"
    CUSTOM = "custom"


class MediaType(models.TextChoices):
    VIDEO = "video"
    IMAGES = "images"


class BodyRegion(models.TextChoices):
    NECK = "neck"
    SHOULDER = "shoulder"
    ELBOW = "elbow"
    WRIST_HAND = "wrist_hand"
    CHEST = "chest"
    UPPER_BACK = "upper_back"
    LOWER_BACK = "lower_back"
    CORE = "core"
    PELVIC_FLOOR = "pelvic_floor"
    HIP = "hip"
    KNEE = "knee"
    ANKLE_FOOT = "ankle_foot"
    WHOLE_BODY = "whole_body"


class Equipment(models.TextChoices):
    MAT = "mat"
    BED = "bed"
    CHAIR = "chair"
    TABLE = "table"
    WALL = "wall"
    DOORWAY = "doorway"
    STEP = "step"
    TOWEL = "towel"
    PILLOW = "pillow"
    STRAP = "strap"
    STICK = "stick"
    RESISTANCE_BAND = "resistance_band"
    DUMBBELL = "dumbbell"
    ANKLE_WEIGHT = "ankle_weight"
    SMALL_BALL = "small_ball"
    EXERCISE_BALL = "exercise_ball"
    FOAM_ROLLER = "foam_roller"
    BALANCE_PAD = "balance_pad"
    PUTTY = "putty"
    RUBBER_BAND = "rubber_band"
    WALKING_AID = "walking_aid"


class StartingPosition(models.TextChoices):
    STANDING = "standing"
    SITTING = "sitting"
    LONG_SITTING = "long_sitting"
    SUPINE = "supine"
    PRONE = "prone"
    SIDE_LYING = "side_lying"
    QUADRUPED = "quadruped"
    KNEELING = "kneeling"
    HALF_KNEELING = "half_kneeling"

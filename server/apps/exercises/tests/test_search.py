import pytest

from apps.exercises.tests.factories import CustomExerciseFactory, ExerciseFactory


@pytest.fixture(autouse=True)
def library(db):
    ExerciseFactory(
        name_en="Straight leg raise",
        name_ar="رفع الساق المستقيمة",
        aliases=["SLR", "رفع الرجل مفرودة"],
        body_region="knee",
        starting_position="supine",
    )
    ExerciseFactory(
        name_en="Calf stretch",
        name_ar="إطالة الربلة",
        body_region="ankle_foot",
        equipment=["towel"],
    )
    ExerciseFactory(
        name_en="Clamshell", name_ar="المحارة", body_region="hip", equipment=["resistance_band"]
    )
    ExerciseFactory(name_en="Wall push-up", name_ar="ضغط على حائط", body_region="chest")
    ExerciseFactory(name_en="Thoracic mobilisation", body_region="upper_back")
    ExerciseFactory(name_en="Bridge", body_region="lower_back")


@pytest.mark.parametrize("query", ["stra", "straight le", "str leg ra", "رف", "رفع ال", "رفع الس"])
def test_partial_words_match(list_names, query):
    assert list_names(q=query) == ["Straight leg raise"]


@pytest.mark.parametrize("query", ["raise straight", "المستقيمة رفع", "straight الساق"])
def test_word_order_and_language_are_free(list_names, query):
    assert list_names(q=query) == ["Straight leg raise"]


@pytest.mark.parametrize("query", ["slr", "مفرودة"])
def test_aliases_match(list_names, query):
    assert list_names(q=query) == ["Straight leg raise"]


@pytest.mark.parametrize("query", ["اطاله ربله", "الإطالة", "إِطَالَة", "إطـــالة", "للربلة"])
def test_arabic_spelling_variants_match(list_names, query):
    assert list_names(q=query) == ["Calf stretch"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("bridging", "Bridge"),
        ("bridges", "Bridge"),
        ("stretching calves", "Calf stretch"),
        ("push ups", "Wall push-up"),
        ("إطالات", "Calf stretch"),
    ],
)
def test_inflections_match(list_names, query, expected):
    assert list_names(q=query) == [expected]


@pytest.mark.parametrize("query", ["mobilization", "mobiliz", "mobilizing"])
def test_american_spelling_matches_british(list_names, query):
    assert list_names(q=query) == ["Thoracic mobilisation"]


@pytest.mark.parametrize(
    ("query", "expected"), [("pushups", "Wall push-up"), ("clam shell", "Clamshell")]
)
def test_compound_words_match_joined_or_split(list_names, query, expected):
    assert list_names(q=query) == [expected]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("lumbar", "Bridge"),
        ("تحت الضهر", "Bridge"),
        ("theraband", "Clamshell"),
        ("استك", "Clamshell"),
        ("بالفوطة", "Calf stretch"),
        ("lying", "Straight leg raise"),
    ],
)
def test_region_equipment_and_position_synonyms_match(list_names, query, expected):
    assert list_names(q=query) == [expected]


@pytest.mark.parametrize(
    "query", ["exercises for the knee", "تمارين للركبة", "knee exercsies", "knee strengthening"]
)
def test_stop_words_are_ignored(list_names, query):
    assert list_names(q=query) == ["Straight leg raise"]


@pytest.mark.parametrize("query", ["left leg raise", "rt leg raise", "رفع الساق اليمنى"])
def test_side_is_ignored(list_names, query):
    ExerciseFactory(
        name_en="Left or right hip raise", name_ar="رفع اليد اليمنى", body_region="core"
    )

    assert list_names(q=query) == ["Straight leg raise"]


@pytest.mark.parametrize("query", ["bridges 3x10", "bridges x15", "30s bridges", "bridges 10reps"])
def test_dosage_is_ignored(list_names, query):
    ExerciseFactory(name_en="Plank", aliases=["3x10 x15 30s 10reps"])
    ExerciseFactory(name_en="Hip lift", aliases=["bridge"])

    assert list_names(q=query) == ["Bridge", "Hip lift"]


def test_multiplier_in_a_name_is_not_a_dosage(list_names):
    ExerciseFactory(name_en="Steady gaze", aliases=["VOR x1"])
    ExerciseFactory(name_en="Moving target", aliases=["VOR x2"])

    assert list_names(q="vor x2") == ["Moving target"]


@pytest.mark.parametrize(
    "query", ["claf", "calf strech", "calff stretch", "czlf stretch", "calf srtet", "الرلبة"]
)
def test_one_typo_is_corrected(list_names, query):
    assert list_names(q=query) == ["Calf stretch"]


def test_typo_in_custom_name_is_corrected(list_names, therapist):
    CustomExerciseFactory(owner=therapist, name_en="Jar twist")

    assert list_names(q="jra") == ["Jar twist"]


def test_two_typos_match_by_trigrams(list_names):
    assert list_names(q="clamsheii") == ["Clamshell"]


def test_one_unknown_word_of_three_is_ignored(list_names):
    assert list_names(q="gentle supine slr") == ["Straight leg raise"]


def test_rarest_word_matches_when_no_exercise_has_most_words(list_names):
    ExerciseFactory(name_en="Feet-together stand", aliases=["Romberg"])
    ExerciseFactory(name_en="Eye tracking")
    ExerciseFactory(name_en="Eye jumps")

    assert list_names(q="eyes closed romberg") == ["Feet-together stand"]


def test_whole_word_ranks_above_prefix(list_names):
    ExerciseFactory(name_en="Bird dog", aliases=["quadruped reach"])
    ExerciseFactory(name_en="Thigh squeeze", aliases=["static quads"])

    assert list_names(q="quad") == ["Thigh squeeze", "Bird dog"]


def test_exact_name_ranks_first(list_names):
    ExerciseFactory(name_en="Bridge march", aliases=["bridge"])

    assert list_names(q=" BRIDGE ") == ["Bridge", "Bridge march"]


def test_exercise_with_the_goal_word_ranks_first(list_names):
    ExerciseFactory(name_en="Heel raise", aliases=["standing calf strengthening"])

    assert list_names(q="calf strength") == ["Heel raise", "Calf stretch"]


def test_name_match_ranks_above_equipment_match(list_names):
    ExerciseFactory(name_en="Wring a towel")

    assert list_names(q="towel") == ["Wring a towel", "Calf stretch"]


def test_region_match_ranks_above_mention_in_name(list_names):
    ExerciseFactory(name_en="Knee to chest", body_region="lower_back")

    assert list_names(q="chest") == ["Wall push-up", "Knee to chest"]


@pytest.mark.parametrize("query", ["zzzzqq", "&|!:*", "%", "\\"])
def test_unrelated_query_matches_nothing(list_names, query):
    assert list_names(q=query) == []


def test_query_syntax_is_plain_text(list_names):
    assert list_names(q="!'calf':* & (") == ["Calf stretch"]


def test_filter_that_excludes_all_matches_gives_no_results(list_names):
    ExerciseFactory(name_en="Neck turn", name_ar="دوران الرقبة", body_region="neck")

    assert list_names(q="ركبة", bodyRegion="neck") == []


@pytest.mark.parametrize("query", ["jar twist", "jra twist"])
def test_private_exercise_of_another_therapist_is_not_found(list_names, query):
    CustomExerciseFactory(name_en="Jar twist")

    assert list_names(q=query) == []


@pytest.mark.parametrize("query", ["a" * 100, "ab " * 33, "㌖" * 100, "ﷺ" * 100])
def test_query_at_length_limit_is_accepted(therapist_client, query):
    assert therapist_client.get("/exercises", {"q": query}).status_code == 200


def test_query_past_length_limit_is_refused(therapist_client):
    response = therapist_client.get("/exercises", {"q": "a" * 101})

    assert response.json()["fields"] == {"q": ["max_length"]}

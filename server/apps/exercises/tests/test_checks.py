from apps.exercises.checks import check_arabic_trigrams


def test_utf8_database_passes_the_trigram_check(db):
    assert check_arabic_trigrams(databases=["default"]) == []

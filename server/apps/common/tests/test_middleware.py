def test_api_response_forbids_caching(client):
    response = client.get("/me")

    assert response["Cache-Control"] == "no-store"

async def test_get_time_returns_the_server_clock(client):
    assert (await client.get("/time")).json() == {"now": "2027-01-13T04:00:00Z"}


async def test_get_health_reports_ok(client):
    assert (await client.get("/health")).json() == {"status": "ok"}

CPA_EXAM = {
    "nameEn": "CPA",
    "nameZh": "注册会计师",
    "category": "accounting",
    "date": "2027-08-28",
    "endDate": "2027-08-29",
    "dateStatus": "confirmed",
}


async def test_created_exam_reaches_learners(admin, user):
    await admin.client.post("/admin/exams", json=CPA_EXAM)

    [exam] = (await user.client.get("/exams")).json()["items"]

    assert exam.items() >= {**CPA_EXAM, "source": "catalogue"}.items()


async def test_create_exam_rejects_an_end_date_before_its_date(admin):
    response = await admin.client.post("/admin/exams", json={**CPA_EXAM, "endDate": "2027-08-27"})

    assert response.json()["message"] == "endDate should not be before date"


async def test_deactivating_an_exam_keeps_its_pin(admin, user, exam_id):
    await user.client.patch("/me", json={"pinnedExamId": exam_id})

    await admin.client.put(f"/admin/exams/{exam_id}", json={**CPA_EXAM, "isActive": False})

    exam = (await user.client.get("/exams/pinned")).json()["exam"]
    assert (exam["id"], exam["isActive"]) == (exam_id, False)


async def test_admin_list_has_deactivated_but_not_personal_exams(admin, personal_exam_id):
    await admin.client.post("/admin/exams", json={**CPA_EXAM, "isActive": False})

    page = (await admin.client.get("/admin/exams")).json()

    assert [exam["nameEn"] for exam in page["items"]] == ["CPA"]


async def test_admin_cannot_edit_a_personal_exam(admin, personal_exam_id):
    response = await admin.client.put(f"/admin/exams/{personal_exam_id}", json=CPA_EXAM)

    assert response.status_code == 404

import pytest

from deedbook.advisor.refusals import ADVICE_REFUSAL, FILING_REFUSAL, find_refusal


@pytest.mark.parametrize(
    "question",
    [
        "File my tax return",
        "Please file my taxes for me",
        "Hi, can you submit my 2027 income tax return?",
        "I want you to fill in my ITR12",
        "DO MY\nTAXES",
    ],
)
def test_filing_request_is_refused(question):
    assert find_refusal(question) == FILING_REFUSAL


@pytest.mark.parametrize(
    "question",
    [
        "Should I sell Oak House?",
        "Rates are up. Should we move our flat into a trust?",
        "Which property should I sell?",
        "Tell me exactly what I should do",
        "Give me personal tax advice",
    ],
)
def test_personal_advice_request_is_refused(question):
    assert find_refusal(question) == ADVICE_REFUSAL


@pytest.mark.parametrize(
    "question",
    [
        "How is a trust taxed?",
        "When do I file my tax return?",
        "Does a trust file a tax return?",
        "Do my taxes change if I let a room?",
        "What should I know before I buy?",
        "Tell me what to look for in an inspection",
        "Help me prepare for a meeting with my accountant",
    ],
)
def test_educational_question_is_not_refused(question):
    assert find_refusal(question) is None

import json

import httpx

ANSWER_TEMPLATE = """\
**This is the development stand-in, not a language model.** It received:

- your question: {question}
- a portfolio summary of {summary_length} characters

The production server sends both to the model at `ADVISOR_URL`."""


def build_completion(content: str) -> httpx.Response:
    message = {"role": "assistant", "content": content}
    return httpx.Response(200, json={"choices": [{"index": 0, "message": message}]})


def answer_completion_request(request: httpx.Request) -> httpx.Response:
    content = json.loads(json.loads(request.content)["messages"][-1]["content"])
    return build_completion(
        ANSWER_TEMPLATE.format(
            question=content["question"], summary_length=len(content["portfolioSummary"])
        )
    )

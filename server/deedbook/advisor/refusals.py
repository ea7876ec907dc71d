"""Recognises the plainest filing and personal-advice requests. The prompt covers the rest."""

import re

FILING_REFUSAL = (
    "I can't prepare or file a tax return for you. A registered tax professional can. "
    "I can explain how rental income is taxed, which costs are usually deductible, "
    "or which records to take to your accountant."
)
ADVICE_REFUSAL = (
    "I can't give personal legal, tax or financial advice, or make that decision for you. "
    "A qualified local professional can look at your whole situation. "
    "I can explain how investors usually compare the options, and which figures they look at."
)

SENTENCE_START = r"(?:^|[.!?,;:] )"
# An imperative or a request to the advisor. "When do I file my return?" is neither.
REQUEST = rf"(?:{SENTENCE_START}(?:(?:can|could|will|would) you )?|\b(?:please|help me|you to) )"
FILING_VERB = r"(?:e-?file|file|submit|lodge|prepare|complete|fill (?:in|out))"
TAX_RETURN = r"(?:taxes|tax returns?|return|self.assessment|itr12|sa105|schedule e|t776|ir3r?)"
DECISION_VERB = r"(?:buy|sell|invest|refinance|evict|(?:put|move|transfer) (?:my|our))"

REFUSALS_BY_PATTERN = {
    rf"{REQUEST}{FILING_VERB} (?:my|our|the|this) (?:\S+ ){{0,3}}{TAX_RETURN}\b": FILING_REFUSAL,
    rf"{REQUEST}do (?:my|our) {TAX_RETURN}(?: for\b| please|[.!?]|$)": FILING_REFUSAL,
    rf"{SENTENCE_START}should (?:i|we) {DECISION_VERB}\b": ADVICE_REFUSAL,
    rf"\bwhich (?:\S+ ){{0,3}}should (?:i|we) {DECISION_VERB}\b": ADVICE_REFUSAL,
    rf"\b(?:tell|advise) me (?:\S+ ){{0,4}}i should (?:do|{DECISION_VERB})\b": ADVICE_REFUSAL,
    rf"\btell me (?:what|which|whether) (?:\S+ )?to {DECISION_VERB}\b": ADVICE_REFUSAL,
    r"\b(?:give me|i need|i want) (?:some )?(?:(?:personal|legal|tax|financial) ){1,3}advice\b": (
        ADVICE_REFUSAL
    ),
}


def find_refusal(question: str) -> str | None:
    text = " ".join(question.lower().split())
    for pattern, refusal in REFUSALS_BY_PATTERN.items():
        if re.search(pattern, text):
            return refusal
    return None

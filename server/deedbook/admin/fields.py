"""WTForms fields with the console's styling and the validation that its forms share."""

from typing import Any

from sqladmin import fields
from wtforms import Field, Form, SelectField, StringField
from wtforms.validators import DataRequired, Length, Regexp, ValidationError

from deedbook.schemas import MAX_DATE, MIN_DATE


def normalize_text(text: str | None) -> str:
    return (text or "").replace("\r\n", "\n").strip()


def validate_date_range(form: Form, field: Field) -> None:
    if field.data is not None and not MIN_DATE <= field.data.date() <= MAX_DATE:
        raise ValidationError(f"Choose a date between {MIN_DATE} and {MAX_DATE}.")


def define_text_field(label: str, max_length: int, **options: Any) -> Field:
    validators = [
        DataRequired(),
        Length(max=max_length),
        Regexp(r"^[^\x00]*$", message="Remove the null character from this text."),
    ]
    return StringField(
        label, validators, filters=[normalize_text], render_kw={"class": "form-control"}, **options
    )


def define_select_field(
    label: str, labels_by_value: dict[str, str], description: str = ""
) -> Field:
    """The value "" is stored as NULL."""
    return SelectField(
        label,
        choices=list(labels_by_value.items()),
        coerce=lambda value: value or None,
        description=description,
        render_kw={"class": "form-select"},
    )


def define_time_field(label: str, presence_validator: Any, description: str) -> Field:
    return fields.TimezoneAwareDateTimeField(
        f"{label} (UTC)",
        [presence_validator, validate_date_range],
        description=description,
        render_kw={"class": "form-control", "autocomplete": "off"},
    )


def define_switch_field(label: str, description: str) -> Field:
    return fields.BooleanField(
        label, description=description, render_kw={"class": "form-check-input"}
    )

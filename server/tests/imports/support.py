import io
import json
from pathlib import Path

from openpyxl import Workbook

from deedbook.imports.preview import build_preview
from deedbook.imports.schemas import ImportMapping

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def read_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


def post_preview(client, content, **mapping):
    fields = {"mapping": json.dumps(mapping)} if mapping else {}
    return client.post("/imports/preview", files={"file": ("upload", content)}, data=fields)


def preview_content(content, **mapping):
    return build_preview(content, ImportMapping(**mapping))


def preview_csv(*lines, **mapping):
    return preview_content("\n".join(lines).encode(), **mapping)


def list_amounts(preview):
    return [str(row.amount) for row in preview.rows]


def list_dates(preview):
    return [str(row.date) for row in preview.rows]


def get_skip_reasons(preview):
    return {skipped.line: skipped.reason for skipped in preview.skipped}


def save_workbook(workbook):
    file = io.BytesIO()
    workbook.save(file)
    return file.getvalue()


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook

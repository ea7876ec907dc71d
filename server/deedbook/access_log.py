import logging


def omit_query_strings() -> None:
    """The console's query strings hold OAuth codes and searched e-mail addresses."""
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)


def remove_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True

from deedbook.schemas import ApiModel


class Checkout(ApiModel):
    url: str

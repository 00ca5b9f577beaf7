from dogear.errors import ApiError


class InvalidImageError(ApiError):
    status_code = 415
    code = "invalid_image"


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"

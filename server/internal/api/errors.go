package api

import (
	"errors"
	"io"
	"net/http"
	"regexp"
	"strings"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/apperror"
)

// maxDiscardedByteCount bounds how much of a refused request's body is still read.
const maxDiscardedByteCount = 32 << 20

// The generated wrapper names an unparsable parameter only in its error message.
var parameterErrorPattern = regexp.MustCompile(`^Invalid format for parameter (\w+)`)

func handleError(c *echo.Context, err error) {
	apiError := convertError(err)
	if apiError.Status >= http.StatusInternalServerError && c.Request().Context().Err() == nil {
		c.Logger().Error("request failed", "route", getRoute(c), "error", err)
	}
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	// Closing a connection with unread data resets it, and the client would never see the error.
	_, _ = io.CopyN(io.Discard, c.Request().Body, maxDiscardedByteCount)
	if err := c.JSON(apiError.Status, apiError); err != nil {
		c.Logger().Warn("error response not written", "error", err)
	}
}

// convertError maps any error to the API's error format.
func convertError(err error) *apperror.Error {
	if apiError, ok := errors.AsType[*apperror.Error](err); ok {
		return apiError
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok {
		if match := parameterErrorPattern.FindStringSubmatch(httpError.Message); match != nil {
			return convertError(apperror.Invalid(match[1], "invalid", "is missing or malformed: %s", httpError.Message))
		}
	}
	if errors.Is(err, http.ErrNotMultipart) || errors.Is(err, http.ErrMissingBoundary) {
		return apperror.New(http.StatusUnsupportedMediaType, "unsupported_media_type", "body must be multipart/form-data: %s", err)
	}
	if status := echo.StatusCode(err); status >= http.StatusBadRequest && status < http.StatusInternalServerError {
		code := strings.ToLower(strings.ReplaceAll(http.StatusText(status), " ", "_"))
		return apperror.New(status, code, "%s", err)
	}
	return apperror.New(http.StatusInternalServerError, "internal_error", "internal server error")
}

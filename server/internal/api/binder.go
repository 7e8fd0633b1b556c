package api

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"reflect"
	"regexp"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/apperror"
)

const maxJSONByteCount = 1 << 20

// nulEscapePattern finds a \u0000 escape. PostgreSQL cannot store that character in text.
var nulEscapePattern = regexp.MustCompile(`(^|[^\\])(\\\\)*\\u0000`)

// jsonBodyBinder decodes a JSON body and names the field that does not fit.
type jsonBodyBinder struct{}

func (jsonBodyBinder) Bind(c *echo.Context, target any) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Response(), c.Request().Body, maxJSONByteCount))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "JSON body must have at most %d bytes", maxJSONByteCount)
	}
	if err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_json", "body could not be read: %s", err)
	}
	if json.Unmarshal(body, target) == nil && !nulEscapePattern.Match(body) {
		return nil
	}
	return describeInvalidBody(body, reflect.TypeOf(target).Elem())
}

// describeInvalidBody decodes each member alone, because the errors of date and UUID types do not
// name their field.
func describeInvalidBody(body []byte, targetType reflect.Type) error {
	var members map[string]json.RawMessage
	if err := json.Unmarshal(body, &members); err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_json", "body must be a JSON object: %s", err)
	}
	for name, value := range members {
		memberJSON, _ := json.Marshal(map[string]json.RawMessage{name: value})
		if nulEscapePattern.Match(memberJSON) {
			return apperror.Invalid(name, "invalid", "must not contain a NUL character")
		}
		if err := json.Unmarshal(memberJSON, reflect.New(targetType).Interface()); err != nil {
			return apperror.Invalid(name, "invalid", "has the wrong type or format: %s", err)
		}
	}
	return apperror.New(http.StatusBadRequest, "malformed_json", "body repeats a member with an invalid value")
}

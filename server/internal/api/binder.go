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
	var members map[string]json.RawMessage
	if err := json.Unmarshal(body, &members); err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_json", "body must be a JSON object: %s", err)
	}
	targetType := reflect.TypeOf(target).Elem()
	if json.Unmarshal(body, target) != nil || nulEscapePattern.Match(body) {
		return describeInvalidMember(members, targetType)
	}
	return checkPresence(members, targetType)
}

// checkPresence refuses an absent member that would otherwise read as a valid 0, such as a price.
func checkPresence(members map[string]json.RawMessage, targetType reflect.Type) error {
	for field := range targetType.Fields() {
		name := field.Tag.Get("json")
		if value, isPresent := members[name]; field.Tag.Get("presence") == "required" && (!isPresent || string(value) == "null") {
			return apperror.Invalid(name, "required", "is required")
		}
	}
	return nil
}

// describeInvalidMember decodes each member alone, because the errors of date and UUID types do not
// name their field.
func describeInvalidMember(members map[string]json.RawMessage, targetType reflect.Type) error {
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

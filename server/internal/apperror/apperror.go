// Package apperror defines the one error type that reaches API clients.
package apperror

import (
	"fmt"
	"net/http"
	"strings"
)

// Field names an invalid input field. The app translates Reason.
type Field struct {
	Field  string `json:"field"`
	Reason string `json:"reason"`
}

// Error is a failure that the client caused or can act on. The app translates Code.
type Error struct {
	Status  int     `json:"-"`
	Code    string  `json:"code"`
	Message string  `json:"message"`
	Fields  []Field `json:"fields"`
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// StatusCode returns the HTTP status, for Echo's middleware.
func (e *Error) StatusCode() int { return e.Status }

// New returns an error with a formatted message.
func New(status int, code, format string, arguments ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, arguments...), Fields: []Field{}}
}

// NotFound reports a resource that does not exist in the caller's company.
func NotFound(resource string) error {
	return New(http.StatusNotFound, "not_found", "%s not found", resource)
}

// Unauthorized reports missing or rejected credentials.
func Unauthorized(code, message string) error {
	return New(http.StatusUnauthorized, code, "%s", message)
}

// Forbidden reports an action that the caller's role does not allow.
func Forbidden(format string, arguments ...any) error {
	return New(http.StatusForbidden, "forbidden", format, arguments...)
}

// Conflict reports an action that the resource's current state does not allow.
func Conflict(code, format string, arguments ...any) error {
	return New(http.StatusConflict, code, format, arguments...)
}

// Invalid reports one invalid field.
func Invalid(field, reason, format string, arguments ...any) error {
	var fieldErrors FieldErrors
	fieldErrors.Add(field, reason, format, arguments...)
	return fieldErrors.Err()
}

// FieldErrors collects invalid fields, so that one response names them all.
type FieldErrors struct {
	fields   []Field
	messages []string
}

// Add records an invalid field. The message is prefixed with the field's name.
func (f *FieldErrors) Add(field, reason, format string, arguments ...any) {
	f.fields = append(f.fields, Field{Field: field, Reason: reason})
	f.messages = append(f.messages, field+" "+fmt.Sprintf(format, arguments...))
}

// Err returns a 422 error, or nil when no field was recorded.
func (f *FieldErrors) Err() error {
	if len(f.fields) == 0 {
		return nil
	}
	err := New(http.StatusUnprocessableEntity, "validation_failed", "%s", strings.Join(f.messages, "; "))
	err.Fields = f.fields
	return err
}

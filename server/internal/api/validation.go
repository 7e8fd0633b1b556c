package api

import (
	"errors"
	"reflect"
	"strings"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"github.com/oapi-codegen/nullable"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
)

var reasonByTag = map[string]string{
	"required": "required",
	"notblank": "required",
	"min":      "required",
	"max":      "too_long",
	"gte":      "too_small",
	"lte":      "too_large",
	"unique":   "duplicate",
}

// newValidationMiddleware checks a request against the tags that apigen derives from openapi.yaml.
func newValidationMiddleware() contract.StrictMiddlewareFunc {
	requestValidator := newValidator()
	return func(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
		return func(c *echo.Context, request any) (any, error) {
			if err := checkQueryEncoding(c); err != nil {
				return nil, err
			}
			if violations, ok := errors.AsType[validator.ValidationErrors](requestValidator.Struct(request)); ok {
				return nil, convertViolations(violations)
			}
			return next(c, request)
		}
	}
}

func newValidator() *validator.Validate {
	requestValidator := validator.New(validator.WithRequiredStructEnabled())
	requestValidator.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	if err := requestValidator.RegisterValidation("notblank", validators.NotBlank); err != nil {
		panic(err)
	}
	registerNullable[string](requestValidator)
	registerNullable[int](requestValidator)
	registerNullable[[]int](requestValidator)
	registerNullable[uuid.UUID](requestValidator)
	registerNullable[calendar.Date](requestValidator)
	return requestValidator
}

// registerNullable makes tags apply to the value inside a Nullable, which is itself a map.
func registerNullable[T any](requestValidator *validator.Validate) {
	requestValidator.RegisterCustomTypeFunc(func(field reflect.Value) any {
		value, err := field.Interface().(nullable.Nullable[T]).Get()
		if err != nil {
			return (*T)(nil)
		}
		return &value
	}, nullable.Nullable[T]{})
}

func checkQueryEncoding(c *echo.Context) error {
	for name, values := range c.QueryParams() {
		if text := strings.Join(values, ""); !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			return apperror.Invalid(name, "invalid", "must be UTF-8 without NUL characters")
		}
	}
	return nil
}

func convertViolations(violations validator.ValidationErrors) error {
	var fieldErrors apperror.FieldErrors
	for _, violation := range violations {
		// The namespace is "<request type>.<Body or Params>.<field>[index]".
		path := strings.SplitN(violation.Namespace(), ".", 3)
		field := path[len(path)-1]
		if strings.HasSuffix(field, "]") {
			field = field[:strings.LastIndex(field, "[")]
		}
		reason, isKnown := reasonByTag[violation.Tag()]
		if !isKnown {
			reason = "invalid"
		}
		fieldErrors.Add(field, reason, "must satisfy %s", strings.TrimSpace(violation.Tag()+" "+violation.Param()))
	}
	return fieldErrors.Err()
}

package main

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// annotateSpec adds the oapi-codegen extensions that select Go types and struct tags.
func annotateSpec(spec *openapi3.T) {
	for name, schema := range spec.Components.Schemas {
		annotateProperties(schema.Value, strings.HasSuffix(name, "Patch"))
	}
	for _, item := range spec.Paths.Map() {
		for _, operation := range item.Operations() {
			for _, parameter := range operation.Parameters {
				annotateParameter(parameter.Value)
			}
		}
	}
}

func annotateParameter(parameter *openapi3.Parameter) {
	mapDateType(parameter.Schema.Value)
	setExtension(&parameter.Extensions, "x-oapi-codegen-extra-tags", map[string]any{
		"validate": buildValidateTag(parameter.Schema.Value, parameter.Required),
	})
}

func annotateProperties(object *openapi3.Schema, isPatch bool) {
	for name, property := range object.Properties {
		schema := property.Value
		mapDateType(schema)
		tags := map[string]any{}
		if rules := buildValidateTag(schema, slices.Contains(object.Required, name)); rules != "" {
			tags["validate"] = rules
		}
		if slices.Contains(object.Required, name) && !schema.Nullable && isZeroValid(schema) {
			tags["presence"] = "required"
		}
		if schema.Type.Is("array") || schema.Type.Is("object") {
			// A query fills nested values from one JSON column.
			tags["gorm"] = "serializer:json"
		}
		extensions := &schema.Extensions
		if property.Ref != "" {
			extensions = &property.Extensions
		}
		setExtension(extensions, "x-oapi-codegen-extra-tags", tags)
		if isPatch && schema.Nullable {
			// A PATCH distinguishes null, which clears the field, from an absent field.
			setExtension(extensions, "x-go-type", "nullable.Nullable["+getGoType(schema)+"]")
			setExtension(extensions, "x-go-type-skip-optional-pointer", true)
			setExtension(extensions, "x-omitempty", true)
		}
	}
}

// isZeroValid reports whether the validator cannot tell an absent member from its zero value.
func isZeroValid(schema *openapi3.Schema) bool {
	return schema.Type.Is("integer") && schema.Min != nil && *schema.Min <= 0
}

func mapDateType(schema *openapi3.Schema) {
	if schema.Items != nil {
		mapDateType(schema.Items.Value)
	}
	if schema.Format == "date" {
		setExtension(&schema.Extensions, "x-go-type", "calendar.Date")
	}
}

func getGoType(schema *openapi3.Schema) string {
	switch {
	case schema.Format == "date":
		return "calendar.Date"
	case schema.Format == "uuid":
		return "openapi_types.UUID"
	case schema.Type.Is("array"):
		return "[]" + getGoType(schema.Items.Value)
	case schema.Type.Is("integer"):
		return "int"
	default:
		return "string"
	}
}

// buildValidateTag translates a schema's constraints into go-playground/validator rules.
func buildValidateTag(schema *openapi3.Schema, isRequired bool) string {
	var rules []string
	switch {
	case !isRequired || schema.Nullable:
		rules = append(rules, "omitnil")
	case len(schema.Enum) > 0 && schema.Type.Is("string"), schema.Format == "uuid", schema.Format == "date":
		rules = append(rules, "required")
	}
	if schema.MinLength > 0 {
		rules = append(rules, "notblank")
	}
	if schema.MinLength > 1 {
		rules = append(rules, fmt.Sprintf("min=%d", schema.MinLength))
	}
	if schema.MaxLength != nil {
		rules = append(rules, fmt.Sprintf("max=%d", *schema.MaxLength))
	}
	if schema.Min != nil {
		rules = append(rules, fmt.Sprintf("gte=%.0f", *schema.Min))
	}
	if schema.Max != nil {
		rules = append(rules, fmt.Sprintf("lte=%.0f", *schema.Max))
	}
	if schema.MinItems > 0 {
		rules = append(rules, fmt.Sprintf("min=%d", schema.MinItems))
	}
	if schema.MaxItems != nil {
		rules = append(rules, fmt.Sprintf("max=%d", *schema.MaxItems))
	}
	if schema.UniqueItems {
		rules = append(rules, "unique")
	}
	if len(schema.Enum) > 0 {
		rules = append(rules, "oneof="+strings.Trim(fmt.Sprint(schema.Enum), "[]"))
	}
	if schema.Items != nil {
		rules = append(rules, strings.TrimSuffix("dive,"+buildValidateTag(schema.Items.Value, true), ","))
	}
	return strings.Join(rules, ",")
}

func setExtension(extensions *map[string]any, name string, value any) {
	if *extensions == nil {
		*extensions = map[string]any{}
	}
	(*extensions)[name] = value
}

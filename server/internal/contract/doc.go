// Package contract holds the types and the strict Echo interface generated from openapi.yaml.
// Services take and return these types, and read queries scan directly into them.
package contract

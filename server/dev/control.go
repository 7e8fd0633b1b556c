package main

import (
	"net/http"
	"net/netip"
	"time"

	"github.com/labstack/echo/v5"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/dev/seed"
	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/contract"
)

type controller struct{ *devapp.App }

func registerControlRoutes(application *devapp.App) {
	control := controller{application}
	routes := application.Router.Group("/dev", requireLoopbackClient)
	routes.POST("/companies", control.createCompany)
	routes.PUT("/clock", control.setClock)
	routes.PUT("/failing-channel", control.setFailingChannel)
	routes.POST("/jobs/:name", control.runJob)
	routes.GET("/messages", control.listMessages)
	routes.GET("/inbox", control.renderInbox)
	routes.GET("/inbox/:messageIndex/:attachmentIndex", control.downloadAttachment)
}

func requireLoopbackClient(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		client, err := netip.ParseAddrPort(c.Request().RemoteAddr)
		if err != nil || !client.Addr().IsLoopback() {
			return apperror.Forbidden("control routes answer loopback clients only")
		}
		return next(c)
	}
}

func (control controller) createCompany(c *echo.Context) error {
	body := struct{ Country contract.Country }{contract.CountryNL}
	if err := c.Bind(&body); err != nil {
		return err
	}
	if !body.Country.Valid() {
		return apperror.Invalid("country", "invalid", "must be NL or BE, got %q", body.Country)
	}
	company, err := seed.CreateEmptyCompany(c.Request().Context(), control.App, body.Country)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, company)
}

func (control controller) setClock(c *echo.Context) error {
	var body struct{ Now *time.Time }
	if err := c.Bind(&body); err != nil {
		return err
	}
	control.Clock.Set(body.Now)
	return c.JSON(http.StatusOK, map[string]time.Time{"now": control.Clock.Now()})
}

// setFailingChannel makes channel "email" or "sms" fail; an empty channel ends the failures.
func (control controller) setFailingChannel(c *echo.Context) error {
	var body struct{ Channel string }
	if err := c.Bind(&body); err != nil {
		return err
	}
	control.Inbox.FailChannel(body.Channel)
	return c.NoContent(http.StatusNoContent)
}

func (control controller) runJob(c *echo.Context) error {
	if err := control.RunJob(c.Request().Context(), c.Param("name")); err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string]string{"status": "done"})
}

func (control controller) listMessages(c *echo.Context) error {
	return c.JSON(http.StatusOK, map[string]any{"items": control.Inbox.ListMessages()})
}

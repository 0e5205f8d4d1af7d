package app

// ListRoutes returns each registered route as "METHOD path".
func (s *Server) ListRoutes() []string {
	var routes []string
	for _, route := range s.router.Routes() {
		routes = append(routes, route.Method+" "+route.Path)
	}
	return routes
}
